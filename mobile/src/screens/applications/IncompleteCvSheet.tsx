import type { Cv } from '@jobfinch/core/api';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CompletenessBar } from '../../components/CompletenessBar';
import { COMPLETENESS_ITEMS, formatMissingItem } from '../../components/completenessItems';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useHasUnsyncedCvEdits } from '../../data/cv';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function IncompleteCvSheet({
  cv,
  jobId,
  onClose,
}: {
  cv: Cv;
  jobId: number;
  onClose: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const hasUnsyncedEdits = useHasUnsyncedCvEdits();
  const isEmpty = cv.completeness === 0;
  return (
    <Sheet
      isOpen
      title={`CV ${cv.completeness}% – needs ${cv.requiredCompleteness}%`}
      subtitle={isEmpty ? 'Create your CV once, then apply to any job.' : 'Add a little more and you can apply.'}
      onClose={onClose}
      footer={
        <>
          {isEmpty && (
            <Button
              variant="secondary"
              icon="logo-linkedin"
              label="Import from LinkedIn"
              onPress={() => navigation.navigate('CvImport', { returnToJobId: jobId })}
            />
          )}
          <Button label="Edit my CV" onPress={() => navigation.navigate('CvEditor', { returnToJobId: jobId })} />
        </>
      }
    >
      <CompletenessBar cv={cv} />
      {hasUnsyncedEdits && <Banner icon="sync" message="Your latest edits will count as soon as they’re saved." />}
      <RowGroup>
        {cv.missingItems.map(({ item, points }) => (
          <ListRow
            key={item}
            icon={COMPLETENESS_ITEMS[item].icon}
            title={formatMissingItem(cv, item)}
            value={`+${points}`}
            onPress={() => navigation.navigate('CvEditor', { item, returnToJobId: jobId })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
