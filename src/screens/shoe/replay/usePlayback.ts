import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useRootNavigation } from '../../hooks/useRootNavigation';

export const PLAYBACK_SPEEDS = [1, 2, 4];

export type Playback = ReturnType<typeof usePlayback>;

function findStepIndex(positions: readonly number[], position: number): number {
  return positions.findIndex((candidate) => candidate >= position);
}

/**
 * Moves through `positions`, which ascend from 0, starting at the last. When `positions` changes, the current
 * position moves forward to the nearest one. Playing stops at the end and when the screen loses focus.
 */
export function usePlayback(positions: readonly number[]) {
  const navigation = useRootNavigation();
  const lastStepIndex = positions.length - 1;
  const [state, setState] = useState({ position: positions[lastStepIndex], isPlaying: false });
  const [stepsPerSecond, setStepsPerSecond] = useState(PLAYBACK_SPEEDS[0]);
  const stepIndex = findStepIndex(positions, state.position);
  const isPlaying = state.isPlaying && stepIndex < lastStepIndex;

  useEffect(() => {
    if (!isPlaying) return undefined;
    const intervalId = setInterval(() => {
      setState((current) => ({
        ...current,
        position: positions.find((position) => position > current.position) ?? current.position,
      }));
    }, millisecondsInSecond / stepsPerSecond);
    return () => clearInterval(intervalId);
  }, [isPlaying, positions, stepsPerSecond]);

  useEffect(() => {
    function pausePlayback() {
      setState((current) => ({ ...current, isPlaying: false }));
    }
    const appStateSubscription = AppState.addEventListener('change', pausePlayback);
    const removeBlurListener = navigation.addListener('blur', pausePlayback);
    return () => {
      appStateSubscription.remove();
      removeBlurListener();
    };
  }, [navigation]);

  function seekToStep(index: number) {
    setState({ position: positions[index], isPlaying: false });
  }

  function moveBySteps(stepCount: number) {
    setState(({ position }) => ({
      position: positions[findStepIndex(positions, position) + stepCount] ?? position,
      isPlaying: false,
    }));
  }

  function togglePlayback() {
    setState((current) =>
      findStepIndex(positions, current.position) === positions.length - 1
        ? { position: 0, isPlaying: true }
        : { ...current, isPlaying: !current.isPlaying },
    );
  }

  return {
    position: positions[stepIndex],
    stepIndex,
    lastStepIndex,
    isPlaying,
    stepsPerSecond,
    setStepsPerSecond,
    seekToStep,
    moveBySteps,
    togglePlayback,
  };
}
