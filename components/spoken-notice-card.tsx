import type { ReactElement } from 'react';

import { useReadAloud } from '@/hooks/use-read-aloud';

import { NoticeCard, type NoticeProps } from './notice-card';

/** A `NoticeCard` that is read aloud. Its texts must hold nothing that a visitor typed. */
export function SpokenNoticeCard(noticeProps: NoticeProps): ReactElement {
  useReadAloud([noticeProps.title, noticeProps.message ?? '']);
  return <NoticeCard {...noticeProps} />;
}
