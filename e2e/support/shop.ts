export * from '../../server/test/shop';
