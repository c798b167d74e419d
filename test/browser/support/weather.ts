import type { Page } from "@playwright/test";

export const FORECAST_REQUESTS = /\/forecast(\/field)?\?/;

export const windArrows = (page: Page) => page.getByRole("img", { name: /^Wind / });

/** Passes the server's forecasts through `change`, a reviver as for JSON.parse. */
export const alterForecasts = (page: Page, change: (key: string, value: unknown) => unknown) =>
  page.route(FORECAST_REQUESTS, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: JSON.parse(await response.text(), change) });
  });

export const failForecasts = (page: Page, status = 503) =>
  page.route(FORECAST_REQUESTS, (route) => route.fulfill({ status, json: {} }));

export const putLevelBelowGround = (page: Page, level: string) =>
  alterForecasts(page, (key, value) =>
    key === level ? null : key === "belowGround" ? [level] : value,
  );
