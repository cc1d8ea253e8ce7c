import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { createRecordDocument, type RecordOptions } from '@/domain/recovery/documents/recordHtml';
import type { StudentRecord } from '@/domain/recovery/letter/context';
import { copyKnownFields } from '@/domain/recovery/letter/fields';
import { useAction, useReportFailure } from '@/hooks/app/useAction';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useToday } from '@/hooks/calendar/useToday';
import { useLocalValue } from '@/hooks/records/useLocalValue';
import { useRecords } from '@/hooks/records/useRecords';

type ExportOptions = Omit<RecordOptions, 'date'>;

interface RecordExport {
  options: ExportOptions;
  updateOptions: (changes: Partial<ExportOptions>) => void;
  exportPdf: () => void;
  isExporting: boolean;
}

export function useRecordExport(record: StudentRecord): RecordExport {
  const { t } = useTranslation('recovery');
  const { language } = useFormatters();
  const { documents } = useServices();
  const date = useToday();
  const reportFailure = useReportFailure();
  const { senderName = '', studentNumber = '' } = copyKnownFields(useRecords('letter'));
  const [storedOptions, storeOptions] = useLocalValue<ExportOptions>('recovery.recordOptions', {
    name: senderName,
    studentNumber,
    language,
  });
  // The inputs are controlled by state, since the store answers only after its write.
  const [options, setOptions] = useState(storedOptions);
  const { run, isPending } = useAction(
    async () => documents.sharePdf(createRecordDocument(record, { ...options, date })),
    t('exportFailed'),
  );
  return {
    options,
    updateOptions(changes) {
      setOptions({ ...options, ...changes });
      storeOptions({ ...options, ...changes }).catch(reportFailure);
    },
    exportPdf: run,
    isExporting: isPending,
  };
}
