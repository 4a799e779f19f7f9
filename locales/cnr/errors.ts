export const errors = {
  notPdf: {
    title: 'Ovaj fajl nije PDF',
    message: 'Potpisuju se samo PDF dokumenti. Sačuvajte fajl kao PDF i izaberite ga ponovo.',
  },
  protected: {
    title: 'Ovaj PDF je zaštićen i ne može se potpisati',
    message: 'Zatražite od pošiljaoca kopiju bez lozinke i ograničenja izmjena.',
  },
  tooLarge: {
    title: 'Ovaj PDF je veći od {{maxFileSizeMib}}\u00a0MB',
    message: 'Smanjite ga ili ga skenirajte u nižoj rezoluciji, pa ga izaberite ponovo.',
  },
  certified: {
    title: 'Ovaj PDF ne dozvoljava nove potpise',
    message:
      'Autor ga je zaključao i novi potpis bi poništio postojeći. Zatražite kopiju koja se može potpisati.',
  },
  dynamicForm: {
    title: 'Ovaj PDF je dinamički obrazac',
    message:
      'Njegov sadržaj se ovdje ne može prikazati, pa ne biste vidjeli šta potpisujete. Odštampajte ga u novi PDF i izaberite taj.',
  },
  damaged: {
    title: 'Ovaj PDF je oštećen',
    message: 'Možda nije preuzet do kraja. Preuzmite ga ili izvezite ponovo.',
  },
  nfcUnavailable: {
    title: 'Ovaj telefon nema NFC',
    message: 'Za potpisivanje i usluge kartice potreban je telefon koji ima NFC.',
  },
  nfcDisabled: {
    title: 'NFC je isključen',
    message: 'Uključite NFC u podešavanjima telefona, pa se vratite ovdje.',
  },
  timeout: {
    title: 'Kartica nije pronađena',
    message: 'Skinite masku sa telefona, stavite karticu na sto i položite telefon na nju.',
  },
  cancelled: {
    title: 'Otkazano',
    message: 'Prekinuli ste prije nego što je kartica završila.',
  },
  cardRemoved: {
    title: 'Kartica je odmaknuta',
    message: 'Kartica je prerano odmaknuta. Držite je mirno uz telefon do kraja.',
  },
  communicationError: {
    title: 'Veza sa karticom nije uspjela',
    message:
      'Odgovor kartice nije stigao ispravan. Položite telefon na karticu i pokušajte ponovo.',
  },
  accessMismatch: {
    title: 'Podaci za pristup ne odgovaraju ovoj kartici',
    message: 'Uporedite sačuvane podatke sa ovom karticom. Nijedan pokušaj za PIN nije potrošen.',
  },
  mrzRequired: {
    title: 'Ova kartica traži broj i datume',
    message:
      'Ona ne prihvata pristupni broj. Unesite broj lične karte, datum rođenja i datum do kojeg važi.',
  },
  canRequired: {
    title: 'Ova kartica traži pristupni broj',
    message: 'Unesite šestocifreni pristupni broj (CAN) odštampan na kartici.',
  },
  unsupportedCard: {
    title: 'Ova kartica nije podržana',
    message:
      'Provjerite da li je to crnogorska lična karta sa čipom. Ako jeste, izvještaj nam pomaže da je podržimo. U njemu nema PIN-a ni ličnih podataka.',
  },
  wrongPin: {
    title: 'Pogrešan PIN',
    message:
      'Provjerite PIN prije novog pokušaja. Kartica ga zaključava kada potrošite sve pokušaje.',
  },
  wrongPuk: {
    title: 'Pogrešan PUK',
    message: 'Provjerite PUK u sigurnosnoj koverti koju ste dobili uz karticu.',
  },
  wrongActivationCode: {
    title: 'Pogrešan aktivacioni podatak',
    message: 'Unesite ga tačno kako piše u sigurnosnoj koverti. Velika i mala slova se razlikuju.',
  },
  lastPinTry: {
    title: 'Preostao je 1 pokušaj za PIN',
    message: 'PIN nije poslat. Još jedan pogrešan unos ga zaključava, pa će vam trebati PUK.',
  },
  lastPukTry: {
    title: 'Preostao je 1 pokušaj za PUK',
    message:
      'PUK nije poslat. Još jedan pogrešan unos blokira karticu i tada vam može pomoći samo MUP.',
  },
  lastActivationTry: {
    title: 'Preostao je 1 pokušaj za aktivaciju',
    message: 'Aktivacioni podatak nije poslat. Još jedan pogrešan unos blokira aktivaciju.',
  },
  pinBlocked: {
    title: 'PIN je zaključan',
    message: 'Pogrešan PIN je unesen previše puta. Pomoću PUK-a postavite novi.',
  },
  pukBlocked: {
    title: 'Kartica je blokirana',
    message: 'Nema više pokušaja za PUK. Obratite se Ministarstvu unutrašnjih poslova (MUP).',
  },
  activationBlocked: {
    title: 'Aktivacija je blokirana',
    message:
      'Nema više pokušaja za aktivacioni podatak. Obratite se Ministarstvu unutrašnjih poslova (MUP).',
  },
  verifyInterrupted: {
    title: 'Kartica je odmaknuta tokom provjere',
    message:
      'Ne znamo da li je kartica prihvatila vaš unos. Pogrešan unos je mogao potrošiti pokušaj, pa ćemo broj pokušaja ponovo očitati kada prislonite karticu.',
  },
  changeInterrupted: {
    title: 'Kartica je odmaknuta tokom promjene',
    message:
      'Sada može važiti ili stari ili novi PIN. Zapamtite oba i provjerite status kartice prije nego što probate neki od njih.',
  },
  newPinTooShort: {
    title: 'Ova kartica traži duži PIN',
    message: 'Najmanji broj znakova koji prihvata je {{minLength}}. Ništa nije promijenjeno.',
  },
  newPinRejected: {
    title: 'Kartica je odbila novi PIN',
    message: 'PIN nije promijenjen. Izaberite duži ili manje predvidljiv.',
  },
  notActivated: {
    title: 'Certifikati nijesu aktivirani',
    message: 'Aktivirajte ih jednom, podatkom iz sigurnosne koverte koju ste dobili uz karticu.',
  },
  alreadyActivated: {
    title: 'Ova kartica je već aktivirana',
    message: 'Ništa nije promijenjeno. Ako ste zaboravili PIN, postavite novi pomoću PUK-a.',
  },
  noSigningCertificate: {
    title: 'Na kartici nema certifikata za potpis',
    message:
      'Lične karte maloljetnih lica izdaju se bez njega. Više možete saznati u Ministarstvu unutrašnjih poslova (MUP).',
  },
  certificateExpired: {
    title: 'Vaš certifikat je istekao',
    message:
      'Ovom karticom se više ne može potpisivati. Za novu se obratite Ministarstvu unutrašnjih poslova (MUP).',
  },
  certificateNotYetValid: {
    title: 'Vaš certifikat još ne važi',
    message: 'Provjerite datum na telefonu. Status kartice pokazuje od kada certifikat važi.',
  },
  invalidSignature: {
    title: 'Potpis kartice nije ispravan',
    message:
      'Ne odgovara vašem certifikatu, pa nije sačuvan. Izvještaj nam pomaže da nađemo uzrok. U njemu nema PIN-a ni ličnih podataka.',
  },
  readFailed: {
    title: 'Fajl se ne može pročitati',
    message: 'Provjerite da li je preuzet na telefon, pa ga izaberite ponovo.',
  },
  writeFailed: {
    title: 'Potpisana kopija nije sačuvana',
    message:
      'Memorija telefona je možda puna. Oslobodite prostor i pokušajte ponovo. Original nije izmijenjen.',
  },
  unexpected: {
    title: 'Došlo je do greške',
    message: 'Pokušajte ponovo. Ako se greška ponovi, ponovo pokrenite aplikaciju.',
  },
};
