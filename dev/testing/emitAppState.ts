import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

/** Calls each AppState listener whose subscription has not been removed. */
export async function emitAppState(appState: AppStateStatus): Promise<void> {
  const {calls, results} = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index]?.value.remove.mock.calls.length === 0,
  );
  await act(async () =>
    activeCalls.forEach(([, listener]) => listener(appState)),
  );
}
