import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PIXELS = 1024;
const COMPRESSION_QUALITY = 0.85;

/** Crops the image to a centred square and reduces it. Every format except PNG, including HEIC, becomes JPEG. */
export async function convertPhoto(
  uri: string,
  mimeType?: string,
): Promise<{ uri: string; name: string; type: string }> {
  // The dimensions come from the decoded image: the picker can report 0, and its iOS crop is not always square.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const cropSide = Math.min(original.width, original.height);
  const outputSide = Math.min(cropSide, MAX_SIDE_PIXELS);
  const converted = await ImageManipulator.manipulate(original)
    .crop({
      originX: Math.floor((original.width - cropSide) / 2),
      originY: Math.floor((original.height - cropSide) / 2),
      width: cropSide,
      height: cropSide,
    })
    .resize({ width: outputSide, height: outputSide })
    .renderAsync();

  // Android encodes transparent pixels as black in a JPEG. The server composites a PNG onto white.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await converted.saveAsync({ format, compress: COMPRESSION_QUALITY });
  return { uri: saved.uri, name: `photo.${format}`, type: `image/${format}` };
}
