import { type Presence, routes } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { RadioChoices } from '@/components/common/RadioChoices';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { Sheet } from '@/components/common/Sheet';
import { useStatusUntil } from '@/hooks/presence/useStatusUntil';
import { useApi } from '@/hooks/session/useWorkspace';
import { type StatusSpan, statusSpans } from '@/utils/statusSpans';

const resolver = zodResolver(routes.setStatus.body.pick({ text: true }));

interface StatusRowProps {
  status: Presence['status'] | undefined;
}

/** My status text, and a sheet for changing it. Closing the sheet keeps what was typed. */
export function StatusRow({ status }: StatusRowProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const api = useApi();
  const until = useStatusUntil(status);
  const [editing, setEditing] = useState(false);
  const [picked, setPicked] = useState<StatusSpan | 'unchanged'>();
  const form = useForm({ resolver, values: { text: status?.text ?? '' }, resetOptions: { keepDirtyValues: true } });
  const usual = status ? 'never' : 'today';
  const span = picked ?? (until ? 'unchanged' : usual);
  const save = useMutation({
    mutationFn(text: string) {
      const expiresAt = span === 'unchanged' ? status?.expiresAt : statusSpans[span]()?.toISOString();
      return api.call(routes.setStatus, { body: { text, expiresAt: text ? expiresAt : null } });
    },
    onSuccess(_, text) {
      setEditing(false);
      setPicked(undefined);
      form.reset({ text }, { keepDirtyValues: false });
    },
  });
  const submit = (): void => void form.handleSubmit(({ text }) => save.mutate(text))();
  const spans = (Object.keys(statusSpans) as StatusSpan[]).map((value) => ({
    value,
    label: t(`status.spans.${value}`),
  }));
  return (
    <>
      <SettingRow
        chevron
        icon="chatbox-ellipses-outline"
        label={status?.text ?? t('status.set')}
        detail={until ?? t(status ? 'status.kept' : 'status.setDetail')}
        onPress={() => setEditing(true)}
      />
      <Sheet visible={editing} title={t('status.title')} onClose={() => setEditing(false)}>
        <FormField
          autoFocus
          autoComplete="off"
          enterKeyHint="done"
          control={form.control}
          name="text"
          label={t('status.text')}
          onSubmitEditing={submit}
        />
        <Section title={t('status.clears')}>
          <RadioChoices
            label={t('status.clears')}
            options={until ? [{ value: 'unchanged', label: t('status.unchanged'), detail: until }, ...spans] : spans}
            value={span}
            onChange={setPicked}
          />
        </Section>
        <Notice kind="error" message={save.error ? describeFailure(save.error) : undefined} />
        <Button label={t('common:save')} busy={save.isPending} onPress={submit} />
        {status && <Button variant="secondary" label={t('status.clear')} onPress={() => save.mutate('')} />}
      </Sheet>
    </>
  );
}
