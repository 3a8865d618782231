import { queryOne, sql } from '../../config/sql';
import type { PhotoRule } from '../photos/photo-rule';

/** An active unit's photos are public. Agents also see those of units that are not on sale. */
export const maySeeUnitPhoto: PhotoRule = async ({ url, uploaderId }, viewer) => {
  const unit = await queryOne(sql`
    SELECT u.id FROM units u JOIN owner_groups g ON g.id = u.owner_group_id
    WHERE g.user_id = ${uploaderId} AND ${url} = ANY(u.photos)
      AND (u.status = 'active' OR ${viewer?.role === 'agent'})
    LIMIT 1`);
  return unit !== undefined;
};
