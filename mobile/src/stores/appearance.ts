import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

type AppearanceState = { appearance: Appearance; setAppearance: (appearance: Appearance) => void };

export const useAppearanceStore = create<AppearanceState>()(
  persist((set) => ({ appearance: 'system', setAppearance: (appearance) => set({ appearance }) }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
