import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReportOptions } from '../../services/report/reportData';

export type RouteParams = {
  Home: undefined;
  /** Without taskId, creates a task. */
  TaskEdit: { taskId: string } | undefined;
  TaskDetail: { taskId: string };
  TaskTemplates: undefined;
  AttachmentViewer: { attachmentId: string };
  FollowUp: { taskId: string };
  Refunds: undefined;
  Exports: undefined;
  LargestAttachments: undefined;
  /** With taskId, only that task is selected at first. */
  TaskSelection: { output: 'report' | 'archive'; taskId?: string };
  ReportPreview: ReportOptions;
  Settings: undefined;
  MoveEdit: undefined;
  About: undefined;
};

export type ScreenProps<Route extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Route>;

// Types useNavigation() without a type argument.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
