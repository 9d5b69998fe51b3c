import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Calculator } from '@/domain/definition/schema';
import type { FieldValues } from '@/domain/records/schema';

type ProjectParams = { projectId: string };
type EntityParams = ProjectParams & { entityKey: string };
type CalculatorParams = ProjectParams & { calculatorKey: string };

export type RouteParams = {
  SignIn: undefined;
  SignUp: { email: string };
  CheckEmail: { email: string; purpose: 'signIn' | 'passwordReset' };
  MagicLink: { code: string };
  EnterName: undefined;

  Projects: undefined;
  NewProject: undefined;
  RecentlyDeleted: undefined;
  RenameProject: ProjectParams & { isDraftEdit: boolean };
  Members: ProjectParams;

  /** With a `description`, the project does not exist yet and the first reply creates it. */
  DesignChat: ProjectParams & { description?: string };
  EntityEditor: EntityParams;
  EntityNameEditor: EntityParams;
  FieldEditor: EntityParams & { fieldKey?: string };
  StatusEditor: EntityParams & { statusKey?: string };
  CalculatorEditor: CalculatorParams;
  Preview: ProjectParams;
  PreviewRecord: EntityParams & { recordId: string };
  PreviewForm: EntityParams & { recordId?: string };
  PreviewCalculator: CalculatorParams;
  Publish: ProjectParams;
  Published: ProjectParams;

  /** Without a `projectId`, the import creates a project. */
  Import: Partial<ProjectParams>;
  ImportPreview: Partial<ProjectParams> & { calculator: Calculator };

  AppHome: ProjectParams & { filter?: { entityKey: string; statusKey: string } };
  RecordDetail: ProjectParams & { recordId: string; initialTab?: 'history' };
  RecordForm: EntityParams & {
    recordId?: string;
    /** Prefills a new record. */
    values?: FieldValues;
    unsavedChangeId?: string;
    /** Continues the stored draft instead. */
    isRestored?: boolean;
  };
  Calculator: CalculatorParams;
  Activity: ProjectParams;
  Sync: undefined;

  Settings: undefined;
  EditName: undefined;
  Language: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
