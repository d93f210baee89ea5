import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';

import { App } from '../../App';
import { buildTrialEntry, type StorageEntry } from '../builders/recordBuilders';
import { createTestServices, type TestServices } from '../fakes/createTestServices';

type Label = string | RegExp;

export const HOURS_AFTER_TRIAL = 25;

/** Advances the fake timers, and lets pending promises and renders finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(services = createTestServices()): Promise<TestServices> {
  render(createElement(App, { services }));
  await advanceTime();
  return services;
}

/** Launches the app with `entries` stored and a trial that has just started. */
export async function launchApp(entries: StorageEntry[] = [], services = createTestServices()) {
  await AsyncStorage.multiSet([buildTrialEntry(), ...entries]);
  return renderApp(services);
}

export function launchAfterTrial(entries: StorageEntry[] = [], services = createTestServices()) {
  services.clock.setOffsetHours(HOURS_AFTER_TRIAL);
  return launchApp(entries, services);
}

/** Discards everything in memory and launches from storage again. */
export function restartApp(services = createTestServices()) {
  screen.unmount();
  return renderApp(services);
}

/** Returns the last match, which is the one in a dialog when a dialog is open. */
export function getButton(name: Label) {
  return screen.getAllByRole('button', { name }).at(-1)!;
}

export async function pressButtons(...names: Label[]): Promise<void> {
  for (const name of names) {
    fireEvent.press(getButton(name));
    await advanceTime();
  }
}

/** Presses twice before the app can render or write. */
export async function doubleTapButton(name: Label): Promise<void> {
  const button = getButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

export async function selectOption(name: Label, role: 'radio' | 'checkbox' = 'radio'): Promise<void> {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTime();
}

export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime();
  }
}

/** Finds the tab by label, because its role is button on iOS and tab on Android. */
export async function openTab(label: string): Promise<void> {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}
