import { PDF_PAGE } from '@jobfinch/core/cvDocument';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { prepareSharedFile } from './cachedFiles';

// WebKit subtracts an @page margin from the area that the `margins` option has already reduced. `auto` subtracts nothing.
const IOS_PAGE_STYLE = '<style>@page { margin: auto; }</style>';

export async function shareLink({ title, url }: { title: string; url: string }): Promise<void> {
  // Android ignores `url`, so the link is part of the message there.
  const content = Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` };
  await Share.share(content, { subject: title });
}

export async function shareFile({
  fileName,
  mimeType,
  content,
}: {
  fileName: string;
  mimeType: string;
  content: ArrayBuffer;
}): Promise<void> {
  const file = prepareSharedFile(fileName);
  file.create({ overwrite: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

export async function sharePdf({ fileName, html }: { fileName: string; html: string }): Promise<void> {
  const { width, height, margin } = PDF_PAGE;
  const printed = await printToFileAsync({
    html: Platform.OS === 'ios' ? html.replace('</head>', `${IOS_PAGE_STYLE}</head>`) : html,
    width,
    height,
    // iOS takes its margins from this option, Android from the document's @page rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android otherwise applies the system font scale to the printed text.
    textZoom: 100,
  });
  const file = prepareSharedFile(fileName);
  await new File(printed.uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: fileName });
}
