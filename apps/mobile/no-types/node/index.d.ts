// Some libraries' types ask for Node's. They get this empty file, because a phone has none of Node.
