// Hermes lacks Intl.Locale and Intl.PluralRules, which Lingui's plurals need. `polyfill-force`
// skips the feature detection, whose locale matching delays the start on Hermes.
import '@formatjs/intl-locale/polyfill';
import '@formatjs/intl-pluralrules/polyfill-force';
import '@formatjs/intl-pluralrules/locale-data/ar';
import '@formatjs/intl-pluralrules/locale-data/en';
import '@formatjs/intl-pluralrules/locale-data/es';
import '@formatjs/intl-pluralrules/locale-data/hi';
import '@formatjs/intl-pluralrules/locale-data/ur';

/** The polyfill's `select` takes 0.1 ms, and digests and widgets call it hundreds of times. */
class CachedPluralRules extends Intl.PluralRules {
  private readonly categoriesByCount = new Map<number, Intl.LDMLPluralRule>();

  override select(count: number): Intl.LDMLPluralRule {
    const category = this.categoriesByCount.get(count) ?? super.select(count);
    this.categoriesByCount.set(count, category);
    return category;
  }
}

Object.defineProperty(Intl, 'PluralRules', { value: CachedPluralRules });
