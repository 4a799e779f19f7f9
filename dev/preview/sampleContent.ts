/** Standard PDF fonts have no č, ć or đ, so the samples are in English. */
export interface SampleContent {
  title: string;
  counterparty: string;
  facts: [label: string, value: string][];
  subject: string;
}

export const SAMPLES: SampleContent[] = [
  {
    title: 'Lease agreement',
    counterparty: 'Primjer Nekretnine d.o.o.',
    facts: [
      ['Property', 'Flat 12, Ulica slobode 1, Podgorica'],
      ['Term', '12 months'],
      ['Monthly rent', '€ 450.00'],
    ],
    subject:
      'The company lets the furnished flat described above to the signatory as a home. The signatory has inspected the flat, accepts it in its present condition and will return it in the same condition, apart from ordinary wear.',
  },
  {
    title: 'Service contract',
    counterparty: 'Studio Primjer d.o.o.',
    facts: [
      ['Service', 'Translation of a product catalogue'],
      ['Delivery', '30 days after signing'],
      ['Fee', '€ 1,200.00'],
    ],
    subject:
      'The signatory will perform the service described above with professional care and deliver it in electronic form. The company will provide the source material and review each delivery within five working days.',
  },
  {
    title: 'Purchase order',
    counterparty: 'Primjer Oprema d.o.o.',
    facts: [
      ['Goods', 'Two desks and four office chairs'],
      ['Delivery address', 'Ulica slobode 1, Podgorica'],
      ['Total with VAT', '€ 1,860.00'],
    ],
    subject:
      'The company will deliver and assemble the goods described above. Ownership passes to the signatory on full payment, and the goods carry a warranty of two years from the day of delivery.',
  },
];

type Clause = [heading: string, text: string];

export const FIRST_PAGE_CLAUSES: Clause[] = [
  [
    'Payment',
    'Amounts are stated in euros and are due within eight days of the invoice. Payment is made by bank transfer, and counts as made on the day that the amount reaches the account named in the invoice.',
  ],
  [
    'Duties of the parties',
    'Each party will act in good faith, and will tell the other without delay of any circumstance that may affect this agreement. Neither party may transfer its rights or duties without written consent.',
  ],
  [
    'Confidentiality',
    'The parties will keep what they learn about each other confidential, and will use personal data only to perform this agreement.',
  ],
];

export const SECOND_PAGE_CLAUSES: Clause[] = [
  [
    'Changes',
    'A change to this agreement is valid only if it is made in writing and signed by both parties. If one provision proves invalid, the others remain in force.',
  ],
  [
    'Termination',
    'Either party may end this agreement with thirty days of written notice. Amounts that fell due before the end remain payable.',
  ],
  [
    'Disputes',
    'The parties will first try to settle any dispute by agreement. Failing that, the competent court in Podgorica decides under the law of Montenegro.',
  ],
  [
    'Electronic form',
    'This agreement is made in electronic form and takes effect on the day of the last signature. Every copy of the signed file is an original.',
  ],
];
