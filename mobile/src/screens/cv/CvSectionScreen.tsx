import { CV_SECTION_LABELS, getLocationKey } from '@jobfinch/core/cv';
import { useLayoutEffect, type ReactElement } from 'react';

import { CvLoader } from './CvLoader';
import { AboutForm } from './forms/AboutForm';
import { EducationForm } from './forms/EducationForm';
import { ExperienceForm } from './forms/ExperienceForm';
import { LanguageForm } from './forms/LanguageForm';
import { PersonalForm } from './forms/PersonalForm';
import { SkillsForm } from './forms/SkillsForm';
import type { SectionFormProps } from './forms/useCvForm';
import type { RootScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const SECTION_FORMS = {
  personal: PersonalForm,
  about: AboutForm,
  experience: ExperienceForm,
  education: EducationForm,
  skills: SkillsForm,
  languages: LanguageForm,
};

export function CvSectionEditor({ location, returnToJobId }: Omit<SectionFormProps, 'cv'>): ReactElement {
  const navigation = useAppNavigation();
  const SectionForm = SECTION_FORMS[location.section];
  useLayoutEffect(() => {
    navigation.setOptions({ title: CV_SECTION_LABELS[location.section] });
  }, [navigation, location.section]);
  return (
    <CvLoader>
      {(cv) => <SectionForm key={getLocationKey(location)} cv={cv} location={location} returnToJobId={returnToJobId} />}
    </CvLoader>
  );
}

export function CvSectionScreen({ route }: RootScreenProps<'CvSection'>): ReactElement {
  return <CvSectionEditor {...route.params} />;
}
