// Texts that only on-demand screens show. They come with those screens' code, so the first load must use none.
import i18next from 'i18next';
import { admin } from './en/admin';
import { audit } from './en/audit';
import { automation } from './en/automation';
import { contactFiles } from './en/contactFiles';
import { contacts } from './en/contacts';
import { fax } from './en/fax';
import { integrations } from './en/integrations';
import { lines } from './en/lines';
import { offDuty } from './en/offDuty';
import { privacy } from './en/privacy';
import { signIn } from './en/signIn';
import { staff } from './en/staff';

const en = {
  admin,
  audit,
  automation,
  contactFiles,
  contacts,
  fax,
  integrations,
  lines,
  offDuty,
  privacy,
  signIn,
  staff,
};

export type OnDemandTexts = typeof en;

function addTexts(): void {
  for (const [namespace, texts] of Object.entries(en)) i18next.addResourceBundle('en', namespace, texts);
}

// The installed app holds all of its code, and gets here before translations start.
if (i18next.isInitialized) addTexts();
else i18next.on('initialized', addTexts);
