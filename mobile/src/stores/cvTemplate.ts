import type { CvTemplate } from '@jobfinch/core/cvDocument';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type CvTemplateState = { template: CvTemplate };

export const useCvTemplateStore = create<CvTemplateState>()(
  persist((): CvTemplateState => ({ template: 'modern' }), {
    name: 'cvTemplate',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setCvTemplate(template: CvTemplate): void {
  useCvTemplateStore.setState({ template });
}
