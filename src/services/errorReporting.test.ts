import {screen, waitFor} from '@testing-library/react-native';
import {uniq} from 'es-toolkit';

import {ApiError} from '@/api/apiError';

import {reportError} from './errorReporting';
import type {FakeAdapters} from '../../dev/fakes/fakeAdapters';
import {FakeCrashReporter} from '../../dev/fakes/fakeCrashReporter';
import {renderApp} from '../../dev/testing/renderApp';

function throwPrivateError(): never {
  throw new TypeError('Invalid note: ring bell twice');
}

function listReportedMessages({crashReporter}: FakeAdapters) {
  return uniq(crashReporter.errors.map(({message}) => message));
}

it('reports only the class of a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});

  const {fakes} = await renderApp({
    prepare: ({fakes: {connectivity}}) =>
      jest
        .spyOn(connectivity, 'isOnline')
        .mockImplementation(throwPrivateError),
  });

  expect(listReportedMessages(fakes)).toEqual(['TypeError']);
});

it('reports only the class of a failed read', async () => {
  const {fakes} = await renderApp({
    prepare: ({fakes: {sql}}) => (sql.onStatement = throwPrivateError),
  });

  expect(listReportedMessages(fakes)).toEqual(['TypeError']);
});

it('reports only the class of a failed write', async () => {
  const {user, fakes} = await renderApp({
    settings: {safetyAcknowledged: false},
  });
  fakes.sql.onStatement = statement => {
    if (statement.startsWith('INSERT')) {
      throwPrivateError();
    }
  };

  await user.press(screen.getByRole('button', {name: 'I understand'}));

  await waitFor(() =>
    expect(listReportedMessages(fakes)).toEqual(['TypeError']),
  );
});

it('does not report a failed request', () => {
  const crashReporter = new FakeCrashReporter();

  reportError(crashReporter, new ApiError());

  expect(crashReporter.errors).toEqual([]);
});
