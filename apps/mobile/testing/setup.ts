import '../../../packages/core/src/testing/seed';
