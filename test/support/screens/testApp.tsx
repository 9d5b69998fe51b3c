import { randomUUID } from 'node:crypto';

import NetInfo from '@react-native-community/netinfo';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { getReactNativePersistence } from 'firebase/auth';
import { Alert } from 'react-native';

import { createApp } from '@/App';
import { NativeDateInput } from '@/components/form/NativeDateInput';
import { createEmulatorClients } from '@/dev/emulatorClients';
import { MemoryFileSystem } from '@/dev/memoryStorage';
import { NetworkProxy } from '@/dev/networkProxy';
import { DEV_PASSWORD, type SeedUser } from '@/dev/seed/accounts';
import { NATIVE_SERVICES } from '@/services/device/nativeServices';
import { SyncEngine } from '@/sync/syncEngine';

import { FaultyStorage } from '../faultyStorage';

configure({ asyncUtilTimeout: 60_000 });

const showAlert = jest.spyOn(Alert, 'alert');
const startSync = jest.spyOn(SyncEngine.prototype, 'startSync');
const proxies: NetworkProxy[] = [];

function stopEngines() {
  for (const engine of startSync.mock.contexts as SyncEngine[]) engine.stopSync();
}

// Responses from the emulators update the screen at any time, which React would warn about.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));
afterEach(() => {
  stopEngines();
  jest.clearAllMocks();
});
afterAll(() => proxies.forEach((proxy) => proxy.closeProxy()));

/** The whole app with its native pickers and alerts, behind a network that the test controls. */
export class TestApp {
  storage = new FaultyStorage();
  readonly fileSystem = new MemoryFileSystem();

  private constructor(readonly network: NetworkProxy) {}

  static async launch() {
    const app = new TestApp(await NetworkProxy.open());
    proxies.push(app.network);
    app.renderApp();
    await screen.findByText('Welcome to Stepwell');
    return app;
  }

  static async launchSignedIn(user: SeedUser) {
    const app = await TestApp.launch();
    await signIn(user.email);
    await screen.findByLabelText('Settings');
    return app;
  }

  /** Signs in and opens the project "Repair desk" once it is downloaded. */
  static async launchProject(user: SeedUser) {
    const app = await TestApp.launchSignedIn(user);
    await screen.findByText('Up to date');
    await pressText('Repair desk');
    await screen.findByText('Equipment');
    return app;
  }

  /** Ends the app as the system does, with no chance to write, and starts it again. */
  killAndRestart() {
    this.storage.remainingWriteCount = 0;
    stopEngines();
    screen.unmount();
    this.storage = new FaultyStorage(this.storage.entries);
    this.renderApp();
  }

  async setOffline(isOffline: boolean) {
    this.network.setMode(isOffline ? 'refuse' : 'forward');
    await reportConnection(!isOffline);
  }

  private renderApp() {
    const { storage } = this;
    // Firebase keys the stored user by app name, and a restarted app needs a new one.
    const authKey = 'firebase-user';
    const persistence = getReactNativePersistence({
      getItem: (key) => storage.getItem(key.includes('authUser') ? authKey : key),
      setItem: (key, value) => storage.setItem(key.includes('authUser') ? authKey : key, value),
      removeItem: (key) => storage.multiRemove([key.includes('authUser') ? authKey : key]),
    });
    const firebase = createEmulatorClients({
      persistence,
      ports: this.network.ports,
      appName: randomUUID(),
    });
    const App = createApp({
      firebase,
      storage,
      device: { ...NATIVE_SERVICES, openDirectory: this.fileSystem.openDirectory },
      DateInput: NativeDateInput,
    });
    render(<App />);
  }
}

export async function reportConnection(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  await act(async () => listener({ isConnected } as never));
}

export async function pressText(text: string | RegExp) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

export async function pressButton(name: string | RegExp) {
  const element = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(element));
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function signIn(email: string, password = DEV_PASSWORD) {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

export function getLastAlert() {
  const [title, message, buttons = []] = showAlert.mock.lastCall ?? [];
  return { title, message, buttons };
}

export async function answerAlert(label: string) {
  await act(async () => getLastAlert().buttons.find(({ text }) => text === label)!.onPress!());
}
