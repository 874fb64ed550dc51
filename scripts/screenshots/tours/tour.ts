import type { Driver } from '../../preview/driver';

export type Tour = (driver: Driver & { shoot: (screen: string) => Promise<void> }) => Promise<void>;

export async function scrollTo({ page }: Pick<Driver, 'page'>, text: string): Promise<void> {
  await page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluate(element => element.scrollIntoView());
}
