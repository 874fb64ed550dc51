import { zodResolver } from '@hookform/resolvers/zod';
import { routes, type Group } from '@rung/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Field } from '@/components/forms/Field';
import { RequestBanner } from '@/components/RequestBanner';
import { SubmitButton } from '@/components/SubmitButton';
import { useApiChange } from '@/hooks/useApiQuery';
import { t } from '@/i18n';

type EnterFormProps = { displayName: string; onDone: (group: Group) => void };

const OWN_NAME = {
  name: 'displayName',
  label: t('groups.ownName'),
  hint: t('groups.ownNameHint'),
} as const;

export function CreateForm({ displayName, onDone }: EnterFormProps): ReactNode {
  const { request, change } = useApiChange();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.createGroup.input),
    defaultValues: { name: '', displayName },
  });
  return (
    <>
      <RequestBanner problem={request.problem} />
      <Field control={control} problem={request.problem} name="name" label={t('groups.name')} />
      <Field control={control} problem={request.problem} {...OWN_NAME} />
      <SubmitButton
        label={t('groups.createIt')}
        request={request}
        onPress={() => void handleSubmit(input => change(routes.createGroup, input, onDone))()}
      />
    </>
  );
}

export function JoinForm({ displayName, onDone }: EnterFormProps): ReactNode {
  const { request, change } = useApiChange();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.joinGroup.input),
    defaultValues: { code: '', displayName },
  });
  return (
    <>
      <RequestBanner problem={request.problem} />
      <Field
        control={control}
        problem={request.problem}
        name="code"
        label={t('account.code')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Field control={control} problem={request.problem} {...OWN_NAME} />
      <SubmitButton
        label={t('groups.joinIt')}
        request={request}
        onPress={() => void handleSubmit(input => change(routes.joinGroup, input, onDone))()}
      />
    </>
  );
}

type RenameFormProps = { group: Group; onDone: () => void };

export function RenameForm({ group: { id, name }, onDone }: RenameFormProps): ReactNode {
  const { request, change } = useApiChange();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.renameGroup.input),
    defaultValues: { id, name },
  });
  return (
    <>
      <RequestBanner problem={request.problem} />
      <Field control={control} problem={request.problem} name="name" label={t('groups.name')} />
      <SubmitButton
        label={t('common.save')}
        request={request}
        onPress={() => void handleSubmit(input => change(routes.renameGroup, input, onDone))()}
      />
    </>
  );
}
