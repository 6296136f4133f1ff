import { request, type FullConfig } from '@playwright/test';

/** Requests the bundle once, so that Metro's first build counts toward no test's timeout. */
export default async function compilePreview({ projects }: FullConfig) {
  const client = await request.newContext({ baseURL: projects[0].use.baseURL, timeout: 0 });
  const html = await (await client.get('/')).text();
  await client.get(html.match(/<script src="([^"]+)"/)![1], { failOnStatusCode: true });
  await client.dispose();
}
