import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import { computeSpectrogram } from '@thrum/core/audio';
import { SPECTROGRAM_GRADIENT } from '@/theme/colors';

const LEVEL_COUNT = 256;
const CHANNEL_COUNT = 4;

/** Returns one RGBA pixel per level. */
function createPalette(): Uint32Array {
  const stops = SPECTROGRAM_GRADIENT.map((color) => Skia.Color(color));
  const channels = new Uint8ClampedArray(LEVEL_COUNT * CHANNEL_COUNT).map((_, index) => {
    const position = (Math.floor(index / CHANNEL_COUNT) / LEVEL_COUNT) * (stops.length - 1);
    const lowerValue = stops[Math.floor(position)][index % CHANNEL_COUNT];
    const upperValue = stops[Math.ceil(position)][index % CHANNEL_COUNT];
    return 255 * (lowerValue + (upperValue - lowerValue) * (position % 1));
  });
  return new Uint32Array(channels.buffer);
}

/** Returns an image that spans samples, with the highest frequency in its top row. */
export function createSpectrogramImage(samples: Float32Array): SkImage | null {
  const { width, height, levels } = computeSpectrogram(samples);
  const palette = createPalette();
  const pixels = new Uint32Array(levels).map((level) => palette[level]);
  return Skia.Image.MakeImage(
    { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque },
    Skia.Data.fromBytes(new Uint8Array(pixels.buffer)),
    width * CHANNEL_COUNT,
  );
}
