/** GeoNames' code for each area with holidays of its own, and the only name by which the opening-hours library knows it. */
const NAMES: Record<string, string> = {
  AT: `01 Burgenland, 02 Kärnten, 03 Niederösterreich, 04 Oberösterreich, 05 Salzburg, 06 Steiermark, 07 Tirol,
    08 Vorarlberg, 09 Wien`,
  AU: `01 Australian Capital Territory, 02 New South Wales, 03 Northern Territory, 04 Queensland,
    05 South Australia, 06 Tasmania, 07 Victoria, 08 Western Australia`,
  BR: `01 Acre, 02 Alagoas, 03 Amapá, 04 Amazonas, 05 Bahia, 06 Ceará, 07 Distrito Federal, 08 Espírito Santo,
    11 Mato Grosso do Sul, 13 Maranhão, 14 Mato Grosso, 15 Minas Gerais, 16 Pará, 17 Paraíba, 18 Paraná,
    20 Piauí, 21 Rio de Janeiro, 22 Rio Grande do Norte, 23 Rio Grande do Sul, 24 Rondônia, 25 Roraima,
    26 Santa Catarina, 27 São Paulo, 28 Sergipe, 29 Goiás, 30 Pernambuco, 31 Tocantins`,
  CA: `01 Alberta, 02 British Columbia, 03 Manitoba, 04 New Brunswick, 05 Newfoundland and Labrador,
    07 Nova Scotia, 08 Ontario, 09 Prince Edward Island, 10 Quebec, 11 Saskatchewan, 12 Yukon,
    13 Northwest Territories, 14 Nunavut`,
  CH: `AG Aargau, AI Appenzell Innerrhoden, AR Appenzell Ausserrhoden, BE Bern, BL Basel-Landschaft,
    BS Basel-Stadt, FR Freiburg, GE Genf, GL Glarus, GR Graubünden, JU Jura, LU Luzern, NE Neuenburg,
    NW Nidwalden, OW Obwalden, SG St. Gallen, SH Schaffhausen, SO Solothurn, SZ Schwyz, TG Thurgau, TI Tessin,
    UR Uri, VD Waadt, VS Wallis, ZG Zug, ZH Zürich`,
  CN: `14 西藏自治区`,
  DE: `01 Baden-Württemberg, 02 Bayern, 03 Bremen, 04 Hamburg, 05 Hessen, 06 Niedersachsen,
    07 Nordrhein-Westfalen, 08 Rheinland-Pfalz, 09 Saarland, 10 Schleswig-Holstein, 11 Brandenburg,
    12 Mecklenburg-Vorpommern, 13 Sachsen, 14 Sachsen-Anhalt, 15 Thüringen, 16 Berlin`,
  ES: `07 Illes Balears, 27 La Rioja, 29 Comunidad de Madrid, 31 Región de Murcia, 32 Comunidad Foral de Navarra,
    34 Asturias, 39 Cantabria, 51 Andalucía, 52 Aragón, 53 Canarias, 54 Castilla-La Mancha, 55 Castilla y León,
    56 Cataluña, 57 Extremadura, 58 Galicia, 59 País Vasco, 60 Comunitat Valenciana, CE Ceuta, ML Melilla`,
  FR: `57 Moselle, 67 Bas-Rhin, 68 Haut-Rhin`,
  GB: `ENG England, NIR Northern Ireland, SCT Scotland, WLS Wales`,
  RU: `01 Адыгея, 03 Республика Алтай, 08 Башкортостан, 10 Брянская область, 11 Республика Бурятия, 12 Чечня,
    16 Чувашия, 17 Дагестан, 19 Ингушетия, 22 Кабардино-Балкария, 24 Калмыкия, 27 Карачаево-Черкесия,
    28 Республика Карелия, 34 Республика Коми, 63 Республика Саха (Якутия), 67 Саратовская область,
    73 Татарстан, 79 Республика Тыва`,
  US: `AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California, CO Colorado, CT Connecticut, DE Delaware,
    DC District of Columbia, FL Florida, GA Georgia, HI Hawaii, ID Idaho, IL Illinois, IN Indiana, IA Iowa,
    KS Kansas, KY Kentucky, LA Louisiana, ME Maine, MD Maryland, MA Massachusetts, MI Michigan, MN Minnesota,
    MS Mississippi, MO Missouri, MT Montana, NE Nebraska, NV Nevada, NH New Hampshire, NJ New Jersey,
    NM New Mexico, NY New York, NC North Carolina, ND North Dakota, OH Ohio, OK Oklahoma, OR Oregon,
    PA Pennsylvania, RI Rhode Island, SC South Carolina, SD South Dakota, TN Tennessee, TX Texas, UT Utah,
    VT Vermont, VA Virginia, WA Washington, WV West Virginia, WI Wisconsin, WY Wyoming`,
};

export function areaName(countryCode: string, areaCode: string | undefined): string | undefined {
  const start = `${areaCode} `;
  return NAMES[countryCode]
    ?.split(/,\s+/)
    .find((each) => each.startsWith(start))
    ?.slice(start.length);
}
