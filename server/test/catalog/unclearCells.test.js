import assert from 'node:assert/strict';
import { test } from 'node:test';
import { read } from './reading.js';

test('digits under a bare "Code" are staff numbers, unless the file speaks of courses', async () => {
  for (const header of ['Code,Instructor', 'Code,Name']) {
    assert.deepEqual(await read(`${header}\n104233,Lina Haddar`), [
      'Lina Haddar||',
    ]);
  }
  assert.deepEqual(await read('Course code,Instructor\n104233,Lina Haddar'), [
    'Lina Haddar||104233',
    '104233|',
  ]);
});

test('staff numbers are known with a prefix, beside ranks, with gaps and below a repeated header', async () => {
  for (const file of [
    'Code,Instructor\nEMP1023,Lina Haddar\nE-1024,Omar Veltri',
    'Code,Title,Name\n1023,Dean,Lina Haddar\n1024,Lecturer,Omar Veltri',
    'Code,Instructor\n1023,Lina Haddar\nN/A,Omar Veltri',
    'Code,Instructor\n1023,Lina Haddar\nCode,Instructor\n1024,Omar Veltri',
  ]) {
    assert.deepEqual(
      await read(file),
      ['Lina Haddar||', 'Omar Veltri||'],
      file
    );
  }
  assert.deepEqual(await read('Code,Title,Name\n0103103,Torts,Lina Haddar'), [
    'Lina Haddar||0103103',
    '0103103|Torts',
  ]);
});

test('a word that may or may not start with an Arabic "and" is reported', async () => {
  assert.deepEqual(await read('المدرس\nهدى الطريفي وسلمان الدرواني'), [
    '2:several_names',
  ]);
});
