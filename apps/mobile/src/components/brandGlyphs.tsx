// Font Awesome Free brand marks, by Fonticons, Inc., under CC BY 4.0.
import type { IconDefinition } from '@fortawesome/free-brands-svg-icons';
import { faApple } from '@fortawesome/free-brands-svg-icons/faApple';
import { faChrome } from '@fortawesome/free-brands-svg-icons/faChrome';
import { faGoogle } from '@fortawesome/free-brands-svg-icons/faGoogle';
import { faInstagram } from '@fortawesome/free-brands-svg-icons/faInstagram';
import { faLinkedin } from '@fortawesome/free-brands-svg-icons/faLinkedin';
import { faTelegram } from '@fortawesome/free-brands-svg-icons/faTelegram';
import { faTiktok } from '@fortawesome/free-brands-svg-icons/faTiktok';
import { faWhatsapp } from '@fortawesome/free-brands-svg-icons/faWhatsapp';
import { faYoutube } from '@fortawesome/free-brands-svg-icons/faYoutube';
import Svg, { Path } from 'react-native-svg';
import type { Glyph, GlyphProps } from './Icon';

function createBrandGlyph({ icon }: IconDefinition): Glyph {
  const [width, height, , , path] = icon;
  return function BrandGlyph({ size, color }: GlyphProps) {
    return (
      <Svg width={size} height={size} viewBox={`0 0 ${width} ${height}`}>
        <Path d={String(path)} fill={color} />
      </Svg>
    );
  };
}

export const brandGlyphs = {
  apple: createBrandGlyph(faApple),
  chrome: createBrandGlyph(faChrome),
  google: createBrandGlyph(faGoogle),
  instagram: createBrandGlyph(faInstagram),
  linkedin: createBrandGlyph(faLinkedin),
  telegram: createBrandGlyph(faTelegram),
  tiktok: createBrandGlyph(faTiktok),
  whatsapp: createBrandGlyph(faWhatsapp),
  youtube: createBrandGlyph(faYoutube),
};
