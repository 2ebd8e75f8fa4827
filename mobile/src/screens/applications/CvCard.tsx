import type { Cv } from '@jobfinch/core/api';
import { joinFacts } from '@jobfinch/core/format';
import type { ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListRow, RowGroup } from '../../components/ListRow';
import { useImageSource } from '../../hooks/useImageSource';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function CvCard({ cv }: { cv: Cv }): ReactElement {
  const navigation = useAppNavigation();
  const photo = useImageSource(cv.photoUrl);
  // A CV can reach the required completeness without a name.
  const name = cv.fullName || cv.email;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={name} source={photo} size={48} shape="circle" />}
        title={name}
        subtitle={joinFacts(cv.headline, `CV ${cv.completeness}%`)}
        control={
          <Button variant="link" size="small" label="Preview" onPress={() => navigation.navigate('CvPreview')} />
        }
      />
    </RowGroup>
  );
}
