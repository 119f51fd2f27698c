import {z} from 'zod';
import {createTextSchema} from '../../../api/validation';

/** `image` is null, an Attachment, or the Image that the post already has. */
export const replySchema = z.object({body: createTextSchema({min: 1, max: 5000}), image: z.looseObject({}).nullable()});

export const threadSchema = replySchema.extend({title: createTextSchema({min: 5, max: 120})});
