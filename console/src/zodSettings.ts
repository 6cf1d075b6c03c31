import * as z from 'zod';

// Zod otherwise tries `new Function` as schemas are built, which the content security policy reports.
z.config({ jitless: true });
