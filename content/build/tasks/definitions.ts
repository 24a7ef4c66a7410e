import { LANGUAGES } from '@/lib/grammar/categories';

import { loadDefinitions } from '../../dictionaries/loadDefinitions';
import { readLexicon } from '../../lexicon/readLexicon';
import { serveBackgroundTask } from '../backgroundTask';

serveBackgroundTask(([mode]) =>
  loadDefinitions(LANGUAGES.flatMap(readLexicon), { isRelease: mode === 'release' }),
);
