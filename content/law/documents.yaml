- id: fz-150
  title: Федеральный закон «Об оружии»
  shortTitle: Закон «Об оружии»
  description: 'Главный закон для владельца: виды оружия, запреты, лицензии и применение.'
  url: https://www.consultant.ru/document/cons_doc_LAW_12679/
  officialUrl: http://pravo.gov.ru/proxy/ips/?doc_itself=&infostr=x&backlink=1&fulltext=1&nd=102044679
  edition: № 150-ФЗ · ред. от 04.07.2026

- id: pp-814
  title: >-
    Постановление Правительства РФ «О мерах по регулированию оборота гражданского и служебного
    оружия и патронов к нему на территории Российской Федерации»
  shortTitle: Правила оборота оружия
  description: Как хранить, носить, транспортировать и продавать оружие и патроны.
  url: https://www.consultant.ru/document/cons_doc_LAW_19504/
  edition: № 814 · ред. от 15.10.2025

- id: uk
  title: Уголовный кодекс Российской Федерации
  shortTitle: Уголовный кодекс
  description: Необходимая оборона, крайняя необходимость и преступления, связанные с оружием.
  url: https://www.consultant.ru/document/cons_doc_LAW_10699/
  officialUrl: http://pravo.gov.ru/proxy/ips/?docbody=&nd=102041891
  edition: № 63-ФЗ · на 15.08.2026

- id: plenum-19
  title: >-
    Постановление Пленума Верховного Суда РФ «О применении судами законодательства о необходимой
    обороне и причинении вреда при задержании лица, совершившего преступление»
  shortTitle: Пленум Верховного Суда № 19
  description: Как суды решают, когда оборона началась, когда закончилась и не превышены ли её пределы.
  url: https://sudact.ru/law/postanovlenie-plenuma-verkhovnogo-suda-rf-ot-27092012/
  edition: № 19 от 27.09.2012 · ред. от 09.12.2025

- id: koap
  title: Кодекс Российской Федерации об административных правонарушениях
  shortTitle: КоАП РФ
  description: Штрафы и другие наказания за нарушение правил обращения с оружием и правил охоты.
  url: https://www.consultant.ru/document/cons_doc_LAW_34661/
  officialUrl: http://pravo.gov.ru/proxy/ips/?docbody=&nd=102074277
  edition: № 195-ФЗ · на 01.09.2026

- id: gk-2
  title: Гражданский кодекс Российской Федерации (часть вторая)
  shortTitle: Гражданский кодекс
  description: Кто возмещает вред, причинённый оружием, при обороне и при крайней необходимости.
  url: https://www.consultant.ru/document/cons_doc_LAW_9027/
  officialUrl: http://pravo.gov.ru/proxy/ips/?docbody=&nd=102039276
  edition: № 14-ФЗ · на 10.06.2026

- id: mpr-477
  title: Приказ Минприроды России «Об утверждении Правил охоты»
  shortTitle: Правила охоты
  description: Требования безопасности на охоте, запрещённые орудия и способы добычи.
  url: https://www.consultant.ru/document/cons_doc_LAW_361066/
  edition: № 477 от 24.07.2020
  caveat: >-
    Правила изложены по вторичным источникам, с текстом приказа они не сверены. Действуют ли они
    после 16 июня 2026 года, подтвердить не удалось.

- id: fz-209
  title: >-
    Федеральный закон «Об охоте и о сохранении охотничьих ресурсов и о внесении изменений в
    отдельные законодательные акты Российской Федерации»
  shortTitle: Закон «Об охоте»
  description: Охотничий билет, охотминимум и то, что приравнивается к охоте.
  url: https://www.consultant.ru/document/cons_doc_LAW_89923/
  officialUrl: http://pravo.gov.ru/proxy/ips/?docbody=&prevDoc=102041891&backlink=1&&nd=102131705
  edition: № 209-ФЗ · на 01.07.2026

- id: fz-236-2026
  title: Федеральный закон «О внесении изменений в Федеральный закон „Об оружии“»
  shortTitle: Поправки 2026 года
  description: Новые правила о стаже для нарезного оружия, отстреле, пневматике и ночных прицелах.
  url: https://rg.ru/documents/2026/07/08/fz-236-doc.html
  edition: № 236-ФЗ от 04.07.2026

- id: mz-220n
  title: Приказ Минздрава России «Об утверждении Порядка оказания первой помощи»
  shortTitle: Порядок первой помощи
  description: >-
    Что и в какой последовательности делать, чтобы помочь пострадавшему до приезда врачей.
  url: https://publication.pravo.gov.ru/document/0001202405310015
  edition: № 220н от 03.05.2024
  caveat: >-
    Приказ известен только по вторичным источникам: его текст и действующая редакция не проверены.

- id: rosgvardia-literacy
  title: 'Росгвардия: «Оружейная грамотность»'
  shortTitle: Оружейная грамотность
  description: Раздел сайта Росгвардии об обращении с оружием.
  url: https://rosguard.gov.ru/ru/page/index/oruzhejnaya-gramotnost
  caveat: Содержание страницы и дата её обновления не проверены.
