const OPEN_FONT_LICENSE = 'SIL Open Font License 1.1 (openfontlicense.org)';

/** The bundled fonts, with their notices. Legal notices are not translated. */
export const FONT_LICENCES = [
  {
    name: 'Plus Jakarta Sans',
    copyright: '© 2020 The Plus Jakarta Sans Project Authors',
    licence: OPEN_FONT_LICENSE,
  },
  {
    name: 'Playfair Display',
    copyright: '© 2017 The Playfair Display Project Authors',
    licence: OPEN_FONT_LICENSE,
  },
  {
    name: 'Dancing Script',
    copyright: '© 2016 The Dancing Script Project Authors',
    licence: OPEN_FONT_LICENSE,
  },
  {
    name: 'Nanum Pen Script',
    copyright: '© 2010 NHN Corporation',
    licence: OPEN_FONT_LICENSE,
  },
  {
    name: 'Yomogi',
    copyright: '© 2020 The Yomogi Project Authors',
    licence: OPEN_FONT_LICENSE,
  },
  {
    name: 'Ma Shan Zheng',
    copyright: '© 2018 The Ma Shan Zheng Project Authors',
    licence: OPEN_FONT_LICENSE,
  },
  {
    name: 'Material Design Icons',
    copyright: '© Pictogrammers',
    licence: 'Apache License 2.0 (apache.org/licenses)',
  },
] as const;
