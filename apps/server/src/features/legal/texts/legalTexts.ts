type Section = readonly [heading: string, ...paragraphs: string[]];

export interface LegalDocument<SectionName extends string = string> {
  title: string;
  summary: string;
  sections: Record<SectionName, Section>;
}

/** The privacy text must change, in every language, with what the product stores or sends. */
export interface LegalTexts {
  languageLabel: string;
  privacy: LegalDocument<'stored' | 'device' | 'links' | 'recipients' | 'deletion' | 'contact'>;
  terms: LegalDocument<'service' | 'content' | 'purchases' | 'availability' | 'termination'>;
}
