import fs from 'node:fs';
import mapValues from 'lodash/mapValues.js';
import {z} from 'zod';
import {detailsSchemaByKind} from './itemSchema.js';

// The server applies these schemas to the items that editors publish.
const OUTPUT_PATH = 'server/internal/content/details.schema.json';

const jsonSchemaByKind = mapValues(detailsSchemaByKind, (schema) => z.toJSONSchema(schema));
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(jsonSchemaByKind, null, 2)}\n`);
