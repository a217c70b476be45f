import type { ReportSettingsRead, ReportSettingsUpdate } from '@/api/generated';

export interface SettingsFormValues extends ReportSettingsUpdate {
  /** What is typed in the address field and not yet added to `report_recipients`. */
  newRecipients: string;
}

export function toFormValues(settings: ReportSettingsRead): SettingsFormValues {
  const { report_recipients, daily_send_time, report_periods, report_sections } = settings;
  return {
    report_recipients,
    daily_send_time: daily_send_time.slice(0, 'HH:mm'.length),
    report_periods,
    report_sections,
    newRecipients: '',
  };
}

/** A pasted list is separated by commas, semicolons or spaces. */
export function splitAddresses(text: string): string[] {
  return text.split(/[\s,;]+/).filter(Boolean);
}

export function listAllRecipients({ report_recipients, newRecipients }: SettingsFormValues): string[] {
  return [...new Set([...report_recipients, ...splitAddresses(newRecipients)])];
}
