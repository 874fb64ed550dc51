import { Button, EmptyState, Screen } from '@rung/ui';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { t } from '@/i18n';

type CrashGuardState = { hasCrashed: boolean };

/** Keeps a crash to one screen. Every set is stored as it is logged, so none is lost. */
export class CrashGuard extends Component<PropsWithChildren, CrashGuardState> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashGuardState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="circle-exclamation-point"
          title={t('app.crash.title')}
          text={t('app.crash.text')}
          action={
            <Button
              label={t('common.tryAgain')}
              onPress={() => this.setState({ hasCrashed: false })}
            />
          }
        />
      </Screen>
    );
  }
}
