/** Validates `API_URL`. Plain HTTP is for debug builds only, which reach a local server. */
export function parseApiUrl(
  apiUrl: string | undefined,
  { isDebugBuild }: { isDebugBuild: boolean },
) {
  if (!apiUrl) throw new Error('API_URL is not set. Copy mobile/.env.example to mobile/.env.');
  if (apiUrl.startsWith('https://') || (isDebugBuild && apiUrl.startsWith('http://')))
    return apiUrl;
  throw new Error(`API_URL must start with https://, but is ${apiUrl}`);
}
