import type { Cv } from '@jobfinch/core/api';
import { isCvEmpty, type CvLocation } from '@jobfinch/core/cv';
import type { ReactElement } from 'react';

import { CompletenessHeader } from './CompletenessHeader';
import { PersonalCard } from './PersonalCard';
import { ProblemList } from './ProblemList';
import { SectionCard } from './SectionCard';
import { UnfinishedFormList } from './UnfinishedFormList';
import { useFinishEditing } from './useFinishEditing';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CreateCvPrompt } from '../../components/CreateCvPrompt';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { startCvSync, useCv, useHasUnsyncedCvEdits } from '../../data/cv';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCvSyncStore } from '../../stores/cvDraft';

function ConnectionBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const isDirty = useHasUnsyncedCvEdits();
  const hasSyncFailed = useCvSyncStore((state) => state.failureCount > 0);
  if (isOnline && !(isDirty && hasSyncFailed)) return null;
  return (
    <Banner
      tone="amber"
      icon="cloud-offline-outline"
      message={`${isOnline ? 'We can’t reach Jobfinch' : 'Offline'}. Your changes will sync later.`}
      action={isOnline ? { label: 'Retry', onPress: startCvSync } : undefined}
    />
  );
}

export function CvOverview({ cv, returnToJobId }: { cv: Cv; returnToJobId?: number }): ReactElement {
  const navigation = useAppNavigation();
  const { refetch } = useCv();
  const finishEditing = useFinishEditing(returnToJobId);
  const isApplying = returnToJobId !== undefined;
  const isEmpty = isCvEmpty(cv);

  const openForm = (location: CvLocation): void => navigation.navigate('CvSection', { location });
  const openReorder = (): void => navigation.navigate('CvReorder');
  const openPreview = (): void => navigation.navigate('CvPreview');

  function renderFooter(): ReactElement {
    if (isEmpty) {
      return <Button label="Start with my name" onPress={() => openForm({ section: 'personal', field: 'fullName' })} />;
    }
    if (isApplying) return <Button label="Continue to apply" onPress={finishEditing} />;
    return (
      <ButtonRow isEven>
        <Button variant="secondary" icon="swap-vertical-outline" label="Reorder" onPress={openReorder} />
        <Button label="Preview" onPress={openPreview} />
      </ButtonRow>
    );
  }

  return (
    <ScrollScreen footer={renderFooter()} onRefresh={refetch}>
      {!isEmpty && <CompletenessHeader cv={cv} onOpen={openForm} />}
      <ConnectionBanner />
      <ProblemList onOpen={openForm} />
      <UnfinishedFormList onOpen={openForm} />
      {isEmpty && <CreateCvPrompt isInEditor returnToJobId={returnToJobId} />}
      <PersonalCard cv={cv} onPress={() => openForm({ section: 'personal' })} />
      {cv.sectionOrder.map((section) => (
        <SectionCard key={section} cv={cv} section={section} onOpen={openForm} />
      ))}
      {!isEmpty && (
        <RowGroup>
          {isApplying && <ListRow icon="eye" title="Preview" onPress={openPreview} />}
          {isApplying && <ListRow icon="swap-vertical" title="Reorder" onPress={openReorder} />}
          <ListRow
            icon="download"
            title="Import from LinkedIn or a file"
            onPress={() => navigation.navigate('CvImport', { returnToJobId })}
          />
        </RowGroup>
      )}
    </ScrollScreen>
  );
}
