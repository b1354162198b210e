import { z } from 'zod';

// Imported before any schema is built. Left on, zod tries `new Function`, which the web's security policy reports.
z.config({ jitless: true });
