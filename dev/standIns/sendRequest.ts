/** Like `fetch`, but rejects on an HTTP error status. */
export const sendRequest = async (
  url: string,
  options?: RequestInit,
): Promise<Response> => {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`Request to ${url} returned status ${response.status}`);
  }
  return response;
};
