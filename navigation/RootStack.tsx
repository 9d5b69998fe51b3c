import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CheckEmailScreen } from '@/screens/auth/CheckEmailScreen';
import { EnterNameScreen } from '@/screens/auth/EnterNameScreen';
import { MagicLinkScreen } from '@/screens/auth/MagicLinkScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { CalculatorEditorScreen } from '@/screens/design/CalculatorEditorScreen';
import { DesignChatScreen } from '@/screens/design/DesignChatScreen';
import { EntityEditorScreen } from '@/screens/design/EntityEditorScreen';
import { EntityNameEditorScreen } from '@/screens/design/EntityNameEditorScreen';
import { FieldEditorScreen } from '@/screens/design/FieldEditorScreen';
import { PreviewCalculatorScreen } from '@/screens/design/PreviewCalculatorScreen';
import { PreviewFormScreen } from '@/screens/design/PreviewFormScreen';
import { PreviewRecordScreen } from '@/screens/design/PreviewRecordScreen';
import { PreviewScreen } from '@/screens/design/PreviewScreen';
import { PublishedScreen } from '@/screens/design/PublishedScreen';
import { PublishScreen } from '@/screens/design/PublishScreen';
import { StatusEditorScreen } from '@/screens/design/StatusEditorScreen';
import { ImportPreviewScreen } from '@/screens/import/ImportPreviewScreen';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { MembersScreen } from '@/screens/projects/MembersScreen';
import { NewProjectScreen } from '@/screens/projects/NewProjectScreen';
import { ProjectsScreen } from '@/screens/projects/ProjectsScreen';
import { RecentlyDeletedScreen } from '@/screens/projects/RecentlyDeletedScreen';
import { RenameProjectScreen } from '@/screens/projects/RenameProjectScreen';
import { ActivityScreen } from '@/screens/records/ActivityScreen';
import { AppHomeScreen } from '@/screens/records/AppHomeScreen';
import { CalculatorScreen } from '@/screens/records/CalculatorScreen';
import { RecordDetailScreen } from '@/screens/records/RecordDetailScreen';
import { RecordFormScreen } from '@/screens/records/RecordFormScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { EditNameScreen } from '@/screens/settings/EditNameScreen';
import { LanguageScreen } from '@/screens/settings/LanguageScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SyncScreen } from '@/screens/sync/SyncScreen';
import type { SessionUser } from '@/stores/sessionStore';

import { SCREEN_OPTIONS } from './navigationTheme';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();
const NO_HEADER = { headerShown: false };

/** The first screen that is rendered is the home screen. A change of user clears the stack. */
export function RootStack({ user }: { user: SessionUser | null }): ReactElement {
  const navigationKey = user?.id ?? 'signed-out';
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {user?.displayName === '' && (
        <Stack.Screen name="EnterName" component={EnterNameScreen} options={NO_HEADER} />
      )}
      {user && user.displayName !== '' && (
        <Stack.Group navigationKey={navigationKey}>
          <Stack.Screen name="Projects" component={ProjectsScreen} options={NO_HEADER} />
          <Stack.Screen name="NewProject" component={NewProjectScreen} />
          <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
          <Stack.Screen name="RenameProject" component={RenameProjectScreen} />
          <Stack.Screen name="Members" component={MembersScreen} />
          <Stack.Screen name="DesignChat" component={DesignChatScreen} />
          <Stack.Screen name="EntityEditor" component={EntityEditorScreen} />
          <Stack.Screen name="EntityNameEditor" component={EntityNameEditorScreen} />
          <Stack.Screen name="FieldEditor" component={FieldEditorScreen} />
          <Stack.Screen name="StatusEditor" component={StatusEditorScreen} />
          <Stack.Screen name="CalculatorEditor" component={CalculatorEditorScreen} />
          <Stack.Screen name="Preview" component={PreviewScreen} />
          <Stack.Screen name="PreviewRecord" component={PreviewRecordScreen} />
          <Stack.Screen name="PreviewForm" component={PreviewFormScreen} />
          <Stack.Screen name="PreviewCalculator" component={PreviewCalculatorScreen} />
          <Stack.Screen name="Publish" component={PublishScreen} />
          <Stack.Screen name="Published" component={PublishedScreen} options={NO_HEADER} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
          <Stack.Screen name="AppHome" component={AppHomeScreen} />
          <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
          <Stack.Screen
            name="RecordForm"
            component={RecordFormScreen}
            options={{ presentation: 'modal' }}
          />
          <Stack.Screen name="Calculator" component={CalculatorScreen} />
          <Stack.Screen name="Activity" component={ActivityScreen} />
          <Stack.Screen name="Sync" component={SyncScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="EditName" component={EditNameScreen} />
          <Stack.Screen name="Language" component={LanguageScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      )}
      <Stack.Group navigationKey={navigationKey} screenOptions={{ headerShadowVisible: false }}>
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ headerShown: user !== null }}
        />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="CheckEmail" component={CheckEmailScreen} />
        <Stack.Screen name="MagicLink" component={MagicLinkScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
