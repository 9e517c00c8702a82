// Preloaded with `node -r` so that Node commands can import modules from src/.
require('@babel/register')(require('./nodeBabelOptions'));
