import { AboutSection } from './settings/AboutSection';
import { PreferencesSection } from './settings/PreferencesSection';
import { PushSection } from './settings/PushSection';
import { StackLayout } from './shared/StackLayout';
import { StorageNotice } from './shared/StorageNotice';

export function SettingsScreen() {
  return (
    <StackLayout title="Settings">
      <StorageNotice />
      <PushSection />
      <PreferencesSection />
      <AboutSection />
    </StackLayout>
  );
}
