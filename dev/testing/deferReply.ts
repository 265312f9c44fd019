import type AxiosMockAdapter from 'axios-mock-adapter';

type SendReply = (status: number, body?: unknown) => void;

/** Holds the next matching request. Resolves, once it is sent, to the function that answers it. */
export function deferReply(
  requestHandler: ReturnType<AxiosMockAdapter['onGet']>,
): Promise<SendReply> {
  return new Promise(resolveRequest => {
    requestHandler.replyOnce(
      () =>
        new Promise(resolveReply =>
          resolveRequest((status, body) => resolveReply([status, body])),
        ),
    );
  });
}
