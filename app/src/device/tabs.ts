import { onlyTab, type Tabs } from '@/utils/tabs';

export const tabs: Tabs = onlyTab;
