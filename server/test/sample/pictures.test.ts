import sharp from 'sharp';
import { drawPicture, SCENES } from '../../trial/sample/pictures/draw-picture';

describe.each(SCENES)('the %s picture', (scene) => {
  test('fills its whole frame', async () => {
    const picture = sharp(Buffer.from(drawPicture(scene, 1)));
    const { width, height } = await picture.metadata();
    expect([width, height]).toEqual(scene === 'receipt' ? [800, 1200] : [1200, 800]);
    const alpha = await picture.extractChannel('alpha').raw().toBuffer();
    expect(alpha.every((value) => value === 255)).toBe(true);
  });

  test('differs between variants and repeats for the same one', () => {
    const variants = Array.from({ length: 24 }, (_, variant) => drawPicture(scene, variant));
    expect(new Set(variants).size).toBe(24);
    expect(variants.filter((svg) => /NaN|undefined/.test(svg))).toHaveLength(0);
    expect(drawPicture(scene, 5)).toBe(variants[5]);
  });
});
