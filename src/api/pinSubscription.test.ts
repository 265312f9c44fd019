import {subscribeToPinChanges} from './pinSubscription';
import {installFakeWebSocket} from '../../dev/testing/fakeWebSocket';

function startSubscription() {
  jest.useFakeTimers();
  const sockets = installFakeWebSocket();
  const onChange = jest.fn();
  const unsubscribe = subscribeToPinChanges(
    'https://doormark.test/api',
    'OH:1/2',
    onChange,
  );
  return {sockets, onChange, unsubscribe};
}

it('derives the socket URL from the API URL', () => {
  const {sockets} = startSubscription();

  expect(sockets[0]?.url).toBe(
    'wss://doormark.test/api/pins/live?placeKey=OH%3A1%2F2',
  );
});

it('reports a change after reconnecting, since messages may have been missed', () => {
  const {sockets, onChange} = startSubscription();

  sockets[0]?.emitEvent('close');
  jest.runOnlyPendingTimers();
  sockets[1]?.emitEvent('open');

  expect(onChange).toHaveBeenCalledTimes(1);
});

it('cancels a scheduled reconnection on unsubscribe', () => {
  const {sockets, unsubscribe} = startSubscription();
  sockets[0]?.emitEvent('close');

  unsubscribe();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});

it('does not reconnect after the close event that follows unsubscribe', () => {
  const {sockets, unsubscribe} = startSubscription();

  unsubscribe();
  sockets[0]?.emitEvent('close');
  jest.runOnlyPendingTimers();

  expect(sockets).toMatchObject([{isClosed: true}]);
});
