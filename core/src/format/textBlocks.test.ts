import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseTextBlocks } from './textBlocks';

const LONG_INTRODUCTION = `We run ${'very '.repeat(50)}large networks.`;

function getTexts(text: string): string[] {
  return parseTextBlocks(text).map((block) => block.text);
}

function getItemTexts(text: string): string[] {
  return parseTextBlocks(text).flatMap((block) => (block.kind === 'item' ? block.text : []));
}

describe('parseTextBlocks', () => {
  it('starts a paragraph at each kind of line break', () => {
    expect(getTexts('One\r\n\r\nTwo\u2028Three')).toEqual(['One', 'Two', 'Three']);
  });

  it.each(['- SQL', '-SQL', '* SQL', '•SQL', '· SQL', 'â€¢\tSQL'])('reads %j as a bullet item', (line) => {
    expect(parseTextBlocks(line)).toEqual([{ kind: 'item', marker: '•', text: 'SQL' }]);
  });

  it('keeps the number of a numbered item', () => {
    expect(parseTextBlocks('2. A degree')).toEqual([{ kind: 'item', marker: '2.', text: 'A degree' }]);
  });

  it.each(['What you will do:', 'RESPONSIBILITIES', 'Key Responsibilities', 'About the team'])(
    'reads %j as a heading',
    (text) => {
      expect(parseTextBlocks(text)).toEqual([{ kind: 'heading', text }]);
    },
  );

  it.each([
    '-18°C cold store',
    '2.5 days a week',
    'Uses localStorage and Node.Js',
    'R&D <b> "quoted" 🎉 日本語',
    'HTML',
  ])('leaves %j as a paragraph', (text) => {
    expect(parseTextBlocks(text)).toEqual([{ kind: 'paragraph', text }]);
  });

  it.each([
    [' • SQL • Python', ['SQL', 'Python']],
    ['  1. A degree; or  2. Two years', ['A degree; or', 'Two years']],
    [
      'Duties:Extend our JavaScript frameworkHelp the team',
      ['Duties:', 'Extend our JavaScript framework', 'Help the team'],
    ],
    ['Plan routes    Load vans', ['Plan routes', 'Load vans']],
    ['Plan routes;Load vans', ['Plan routes;', 'Load vans']],
    [' ¿\tPlan routes ¿\tLoad vans', ['Plan routes', 'Load vans']],
    ['Job DescriptionPlan routes', ['Job Description', 'Plan routes']],
    ['RESPONSIBILITIESPlan routes', ['RESPONSIBILITIES', 'Plan routes']],
    ['Use ExcelStrong writing', ['Use Excel', 'Strong writing']],
    ['Plan routes- Load vans- Check tyres- Drive', ['Plan routes', 'Load vans', 'Check tyres', 'Drive']],
  ])('restores the lost line breaks of %j in a long line', (suffix, expected) => {
    expect(getTexts(LONG_INTRODUCTION + suffix)).toEqual([LONG_INTRODUCTION, ...expected]);
  });

  it.each([
    'ASP.Net',
    'PeopleSoft',
    'PHPUnit',
    'CNAs',
    'ServiceNow',
    'an iPhone',
    'non-English text',
    'the depot - Leeds',
  ])('does not break %j in a long line', (phrase) => {
    expect(getTexts(`${LONG_INTRODUCTION} We use ${phrase} daily.`)).toHaveLength(1);
  });

  it('restores no line break in text that has its own', () => {
    const paragraph = `${LONG_INTRODUCTION} We use localStorage.`;

    expect(getTexts(`${paragraph}\nApply today.`)).toEqual([paragraph, 'Apply today.']);
  });

  it('makes a list of three restored lines', () => {
    const text = `${LONG_INTRODUCTION}Duties:Plan routesLoad vansCheck tyres`;

    expect(getItemTexts(text)).toEqual(['Plan routes', 'Load vans', 'Check tyres']);
  });

  it('makes no list of lines that kept their breaks', () => {
    expect(getItemTexts('Plan routes\nLoad vans\nCheck tyres')).toEqual([]);
  });

  it('makes a list of the clauses of an overlong sentence', () => {
    const clauses = ['plan;', 'load (vans; trucks);', 'check;', `drive ${'very '.repeat(90)}far.`];

    expect(getItemTexts(`You will: ${clauses.join(' ')}`)).toEqual(clauses);
  });

  it('continues an overlong item as a paragraph', () => {
    const blocks = parseTextBlocks(`• ${LONG_INTRODUCTION} ${LONG_INTRODUCTION}`);

    expect(blocks.map((block) => block.kind)).toEqual(['item', 'paragraph']);
  });

  it('splits a long paragraph between sentences', () => {
    expect(getTexts(`${LONG_INTRODUCTION} ${LONG_INTRODUCTION}`)).toEqual([LONG_INTRODUCTION, LONG_INTRODUCTION]);
  });

  it('returns no block for blank text', () => {
    expect(parseTextBlocks(' \n\u00a0')).toEqual([]);
  });

  it('keeps every letter and digit in order', () => {
    const fragment = fc.constantFrom(
      'team',
      'Plan',
      'SQL',
      '.',
      ':',
      ' ',
      '  ',
      '\n',
      '•',
      '- ',
      '1. ',
      LONG_INTRODUCTION,
    );
    fc.assert(
      fc.property(fc.string({ unit: fragment, maxLength: 60 }), (text) => {
        const output = parseTextBlocks(text).map((block) => (block.kind === 'item' ? block.marker : '') + block.text);
        expect(output.join('').replace(/\W/g, '')).toBe(text.replace(/\W/g, ''));
      }),
      { seed: 1 },
    );
  });
});
