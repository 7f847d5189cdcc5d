import type { Phone } from './renderApp';

/** Runs `action` after the server has answered a request to `path`, before the app sees the reply. */
export function interceptReplies(phone: Phone, path: string, action: () => Promise<unknown>): void {
  const sendRequest = phone.fetch;
  phone.fetch = async (request, options) => {
    const response = await sendRequest(request, options);
    if (request.url.endsWith(path)) {
      await action();
    }
    return response;
  };
}
