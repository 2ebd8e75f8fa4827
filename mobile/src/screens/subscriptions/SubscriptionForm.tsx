import { zSubscriptionFrequency, type SubscriptionDetail } from '@jobfinch/core/api';
import {
  extractCriteria,
  FREQUENCY_LABELS,
  hasCriteria,
  MAX_KEYWORDS_LENGTH,
  MAX_NAME_LENGTH,
  type SubscriptionPrefill,
} from '@jobfinch/core/subscriptions';
import type { ReactElement } from 'react';

import { CatalogField } from './CatalogField';
import { MatchCount } from './MatchCount';
import { TopicField } from './TopicField';
import { useSubscriptionEditor } from './useSubscriptionEditor';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ChoiceChips, JOB_TYPE_CHOICES } from '../../components/ChoiceChips';
import { FieldGroup } from '../../components/FieldGroup';
import { FormScreen } from '../../components/FormScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FieldError, FormTextField } from '../../components/TextField';

const FREQUENCY_OPTIONS = zSubscriptionFrequency.options.map((value) => ({ value, label: FREQUENCY_LABELS[value] }));
const AS_USER_EDIT = { shouldDirty: true };

export function SubscriptionForm({
  subscription,
  prefill,
}: {
  subscription?: SubscriptionDetail;
  prefill?: SubscriptionPrefill;
}): ReactElement {
  const { form, values, suggestedName, saveAction, deleteAction } = useSubscriptionEditor(subscription, prefill);
  const { control, setValue, formState } = form;
  const criteria = extractCriteria(values);
  const isFollowList = subscription?.isFollowList ?? false;

  // The count and the error concern every criterion, so they stay in view beside Save.
  const footer = (
    <>
      {hasCriteria(criteria) && <MatchCount criteria={criteria} />}
      {formState.isSubmitted && !hasCriteria(criteria) && (
        <FieldError message="Choose at least one thing to be alerted about." />
      )}
      <ButtonRow>
        {deleteAction && <Button variant="danger" label="Delete" {...deleteAction} />}
        <Button label="Save" {...saveAction} />
      </ButtonRow>
    </>
  );

  return (
    <FormScreen footer={footer}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={suggestedName}
        limit={MAX_NAME_LENGTH}
        enterKeyHint="done"
      />
      <TopicField
        topics={values.topics}
        onChange={(topics) => setValue('topics', topics, AS_USER_EDIT)}
        isCompanyOnly={isFollowList}
      />
      {!isFollowList && (
        <>
          <FormTextField
            control={control}
            name="keywords"
            label="Keywords"
            placeholder="Words the job must mention"
            limit={MAX_KEYWORDS_LENGTH}
            autoCapitalize="none"
            enterKeyHint="done"
          />
          <CatalogField
            label="Region"
            catalog="regions"
            selectedIds={values.regionIds}
            onChange={(ids) => setValue('regionIds', ids, AS_USER_EDIT)}
          />
          <CatalogField
            label="Industry"
            catalog="industries"
            selectedIds={values.industryIds}
            onChange={(ids) => setValue('industryIds', ids, AS_USER_EDIT)}
          />
          <FieldGroup label="Job type">
            <ChoiceChips
              label="Job type"
              choices={JOB_TYPE_CHOICES}
              selectedIds={values.types}
              onChange={(types) => setValue('types', types, AS_USER_EDIT)}
            />
          </FieldGroup>
        </>
      )}
      <FieldGroup label="Tell me">
        <SegmentedControl
          role="radio"
          label="Tell me"
          options={FREQUENCY_OPTIONS}
          value={values.frequency}
          onChange={(frequency) => setValue('frequency', frequency, AS_USER_EDIT)}
        />
      </FieldGroup>
    </FormScreen>
  );
}
