import type { AppContext } from './context';

export function notify({ app }: Pick<AppContext, 'app'>, message: string): void {
  app.setState({ notice: { message, isError: false } });
}

export function notifyError({ app }: Pick<AppContext, 'app'>, message: string): void {
  app.setState({ notice: { message, isError: true } });
}

export function dismissNotice({ app }: AppContext): void {
  app.setState({ notice: null });
}
