import { zodResolver } from '@hookform/resolvers/zod';
import { routes, type Group } from '@rung/contract';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Field } from '@/components/forms/Field';
import { RequestBanner } from '@/components/RequestBanner';
import { SubmitButton } from '@/components/SubmitButton';
import { useApiMutation } from '@/hooks/useApi';
import { useAppContext } from '@/hooks/useAppContext';
import { t } from '@/i18n';

type JoinFormProps = { displayName: string; onDone: (group: Group) => void };

const OWN_NAME = {
  name: 'displayName',
  label: t('groups.ownName'),
  hint: t('groups.ownNameHint'),
} as const;

export function CreateForm({ displayName, onDone }: JoinFormProps): ReactNode {
  const mutation = useApiMutation(routes.createGroup);
  // Every try from this form carries one id, so a retry after a lost reply makes no second group.
  const [id] = useState(useAppContext().services.newId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.createGroup.input),
    defaultValues: { id, name: '', displayName },
  });
  return (
    <>
      <RequestBanner error={mutation.error} fields={['name', 'displayName']} />
      <Field control={control} requestError={mutation.error} name="name" label={t('groups.name')} />
      <Field control={control} requestError={mutation.error} {...OWN_NAME} />
      <SubmitButton
        label={t('groups.createIt')}
        isBusy={mutation.isPending}
        onPress={() => void handleSubmit(input => mutation.mutate(input, { onSuccess: onDone }))()}
      />
    </>
  );
}

export function JoinForm({ displayName, onDone }: JoinFormProps): ReactNode {
  const mutation = useApiMutation(routes.joinGroup);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.joinGroup.input),
    defaultValues: { code: '', displayName },
  });
  return (
    <>
      <RequestBanner error={mutation.error} fields={['code', 'displayName']} />
      <Field
        control={control}
        requestError={mutation.error}
        name="code"
        label={t('account.code')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Field control={control} requestError={mutation.error} {...OWN_NAME} />
      <SubmitButton
        label={t('groups.joinIt')}
        isBusy={mutation.isPending}
        onPress={() => void handleSubmit(input => mutation.mutate(input, { onSuccess: onDone }))()}
      />
    </>
  );
}

type RenameFormProps = { group: Group; onDone: () => void };

export function RenameForm({ group: { id, name }, onDone }: RenameFormProps): ReactNode {
  const mutation = useApiMutation(routes.renameGroup);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.renameGroup.input),
    defaultValues: { id, name },
  });
  return (
    <>
      <RequestBanner error={mutation.error} fields={['name']} />
      <Field control={control} requestError={mutation.error} name="name" label={t('groups.name')} />
      <SubmitButton
        label={t('common.save')}
        isBusy={mutation.isPending}
        onPress={() => void handleSubmit(input => mutation.mutate(input, { onSuccess: onDone }))()}
      />
    </>
  );
}

export function RenameMeForm({ group: { id, displayName }, onDone }: RenameFormProps): ReactNode {
  const mutation = useApiMutation(routes.renameMe);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.renameMe.input),
    defaultValues: { id, displayName },
  });
  return (
    <>
      <RequestBanner error={mutation.error} fields={['displayName']} />
      <Field control={control} requestError={mutation.error} {...OWN_NAME} />
      <SubmitButton
        label={t('common.save')}
        isBusy={mutation.isPending}
        onPress={() => void handleSubmit(input => mutation.mutate(input, { onSuccess: onDone }))()}
      />
    </>
  );
}
