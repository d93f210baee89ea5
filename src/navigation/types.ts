import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DocumentId } from '../data/documents';
import type { LessonId } from '../data/lessons';
import type { TemplateId } from '../data/templates';
import type { SimulationOptions } from '../storage/records/preferenceRecords';

export type StrategiesStackParamList = {
  StrategyLibrary: undefined;
  StrategyDetail: { strategyId: string };
};

export type ReportsStackParamList = {
  ReportList: undefined;
  Report: { runId: string; strategyIndex: number };
  Comparison: { runId: string };
};

export type TabParamList = {
  LearnTab: undefined;
  ShoeTab: undefined;
  StrategiesTab: NavigatorScreenParams<StrategiesStackParamList> | undefined;
  ReportsTab: NavigatorScreenParams<ReportsStackParamList> | undefined;
  SettingsTab: undefined;
};

export interface SimulationSetupParams {
  /** Without it, the most recently updated strategies are chosen. */
  strategyIds?: string[];
  isComparison?: boolean;
  /** Replaces the options remembered from the last run. */
  options?: Partial<SimulationOptions>;
  /** Opens as a backtest over these shoes. */
  shoeIds?: string[];
  /** For "Run again", when the repeated run was started. */
  repeatedRunTime?: number;
}

/** The screens that cover the tab bar. */
export type RootStackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Lesson: { lessonId: LessonId };
  Drill: undefined;
  ShoeSetup: undefined;
  ShoeTable: { shoeId: string };
  ShoeReplay: { shoeId: string };
  StrategyEditor: { strategyId?: string; templateId?: TemplateId };
  SimulationSetup: SimulationSetupParams;
  Export: { strategyId: string };
  Import: undefined;
  ReportShoe: { runId: string; strategyIndex: number; shoeIndex: number };
  Paywall: undefined;
  Document: { documentId: DocumentId };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type StrategiesScreenProps<Name extends keyof StrategiesStackParamList> = CompositeScreenProps<
  NativeStackScreenProps<StrategiesStackParamList, Name>,
  RootScreenProps<'Tabs'>
>;

export type ReportsScreenProps<Name extends keyof ReportsStackParamList> = CompositeScreenProps<
  NativeStackScreenProps<ReportsStackParamList, Name>,
  RootScreenProps<'Tabs'>
>;
